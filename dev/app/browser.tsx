// The browser's dev entry: the real device, plus the stand-ins.
import { createBrowserDevice } from '../../packages/mobile/src/device/browser';
import { mountApp } from '../../packages/mobile/web/mount';
import { withStandIns } from './standIns/withStandIns';

mountApp(withStandIns(createBrowserDevice()));
