/* eslint-disable @typescript-eslint/no-require-imports -- Each root's modules load only on its own platform. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

type BrowserModule = typeof import('./browser/createBrowserRoot');
type PhoneModule = typeof import('./createPhoneRoot');

registerRootComponent(
  Platform.OS === 'web'
    ? (require('./browser/createBrowserRoot') as BrowserModule).createBrowserRoot()
    : (require('./createPhoneRoot') as PhoneModule).createPhoneRoot(),
);
