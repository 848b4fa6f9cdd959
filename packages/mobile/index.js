// The phone app's entry point.
import './src/device/native/polyfills';
import App from './App';
import { registerPhoneApp } from './src/device/native/registerPhoneApp';

registerPhoneApp(App);
