<resources>
    <!-- Copies of hero, background and primary in src/theme/colours.ts. -->
    <color name="bootsplash_background">#12463D</color>
    <color name="app_background">#0B1614</color>
    <color name="app_primary">#C8F25A</color>
</resources>
