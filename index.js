// Must be first: it defines `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativePlatformServices } from '@/platform/native/createNativePlatformServices';
import { HttpCatalogApi } from '@/services/catalog/HttpCatalogApi';

import { name as appName } from './app.json';

const services = {
  ...createNativePlatformServices(),
  catalogApi: new HttpCatalogApi(process.env.CATALOG_URL),
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
