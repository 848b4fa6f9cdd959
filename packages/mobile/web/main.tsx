// The entry point of the shipped browser app.
import { createBrowserDevice } from '../src/device/browser';
import { mountApp } from './mount';
import ReleaseWatcher from './ReleaseWatcher';

mountApp(createBrowserDevice(), <ReleaseWatcher />);
