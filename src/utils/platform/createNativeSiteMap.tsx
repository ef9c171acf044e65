import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { SiteMapProps } from './services';

const REGION_SPAN_DEGREES = 0.02;

function NativeSiteMap({ lat, lon, label }: SiteMapProps): ReactElement {
  const coordinate = { latitude: lat, longitude: lon };
  return (
    // The map takes no touches, so a drag that starts on it scrolls the screen.
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ aspectRatio: 2, pointerEvents: 'none' }}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        region={{
          ...coordinate,
          latitudeDelta: REGION_SPAN_DEGREES,
          longitudeDelta: REGION_SPAN_DEGREES,
        }}
        toolbarEnabled={false}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

/** Renders nothing on Android without `androidApiKey`, because Google's SDK throws without a key. */
export function createNativeSiteMap(androidApiKey: string): ComponentType<SiteMapProps> {
  return Platform.OS === 'android' && androidApiKey === '' ? () => null : NativeSiteMap;
}
