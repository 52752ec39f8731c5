import { direction, previewDirectionService } from './direction';

import { LocaleProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/components/AppRoot';
import type { AppServices } from '@/services/app-services';

import { SchematicMapView } from '../map/SchematicMapView';
import { CATALOG_SERVER_PORT } from '../server/port';
import { previewCatalogCache } from './catalog-cache';
import { previewLocationService } from './location';
import { getSetting } from './settings';
import { imitatePhone } from './phone-behavior';

imitatePhone();

const services: AppServices = {
  catalogUrl:
    getSetting('catalogUrl') ?? `http://${window.location.hostname}:${CATALOG_SERVER_PORT}`,
  catalogCache: previewCatalogCache,
  location: previewLocationService,
  direction: previewDirectionService,
  MapView: getSetting('map') === 'none' ? null : SchematicMapView,
};

// react-native-web resolves `start` and `end` by this prop, which React Native's types lack.
const directionProps = { dir: direction };

export function DevApp(): ReactElement {
  return (
    <View {...directionProps} style={styles.root}>
      <LocaleProvider direction={direction}>
        <AppRoot services={services} />
      </LocaleProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
