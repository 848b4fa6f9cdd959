// Asks to use the camera, for photos and scans alike.
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';

export async function askForCamera() {
  const answer = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA
  );
  return answer === 'granted' || answer === 'unavailable' ? answer : 'denied';
}
