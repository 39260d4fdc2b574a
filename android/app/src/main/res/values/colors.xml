<resources>
    <!-- Copies of hero, background and primary in src/theme/colours.ts. -->
    <color name="bootsplash_background">#0B3B34</color>
    <color name="ic_launcher_background">#0B3B34</color>
    <color name="app_background">#F6F7F1</color>
    <color name="app_primary">#0C5247</color>
</resources>
