const NOTICE_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** react-native-web warns once that it animates in JavaScript. That is true of every browser. */
export function muteNativeDriverNotice(): void {
  const printWarning = console.warn;
  console.warn = (...messages: unknown[]) => {
    if (!String(messages[0]).startsWith(NOTICE_PREFIX)) {
      printWarning(...messages);
    }
  };
}
