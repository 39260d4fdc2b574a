import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { CONTENT_FILES } from './src/content/contentFiles';
import { createContent } from './src/content/createContent';
import { createDeviceServices } from './src/services/createDeviceServices';

// Created outside React: Android delivers notification events without mounting a component.
const services = createDeviceServices();
const content = createContent(CONTENT_FILES);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} content={content} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
