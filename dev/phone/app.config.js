import { nativeApp } from '../../config/nativeApp.js';

export default () => ({
  ...nativeApp({ root: '../..', identifier: 'app.fieldturn.mobile.dev', settings: process.env }),
  name: 'Fieldturn Dev',
});
