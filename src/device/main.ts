import { AppRegistry } from 'react-native';
import { runBackgroundTask } from '../services/lifecycleTasks';
import { createRuntime } from '../services/runtime';
import { androidDevice } from './androidDevice';
import { createRootComponent } from './views/createRootComponent';

const runtime = createRuntime(androidDevice);

// BackgroundTaskRunner.kt starts this task.
AppRegistry.registerHeadlessTask(
  'KhanakBackgroundTask',
  () => () => runBackgroundTask(runtime)
);

// Metro evaluates a named import at its first use, so the screens load only when
// MainActivity requests this component.
AppRegistry.registerComponent('Khanak', () => createRootComponent(runtime));
