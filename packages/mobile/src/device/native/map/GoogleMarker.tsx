// A marker on the Google map. It is captured once, so give it a new key when its look changes.
import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

// Tracking a view costs every frame, but stopping before it is drawn clips it on Android.
const DRAWING_MS = 500;

export default function GoogleMarker(props: MapMarkerProps) {
  const [drawn, setDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Marker {...props} tracksViewChanges={!drawn} stopPropagation />;
}
