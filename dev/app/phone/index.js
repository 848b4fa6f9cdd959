// The phone's dev entry: the real device, plus the stand-ins.
import '../../../packages/mobile/src/device/native/polyfills';
import App from '../../../packages/mobile/App';
import { registerPhoneApp } from '../../../packages/mobile/src/device/native/registerPhoneApp';
import { withStandIns } from '../standIns/withStandIns';

registerPhoneApp(App, withStandIns);
