import { createAndroidDevice } from './androidDevice';
import { describeColdStart } from './coldStart';

describeColdStart(createAndroidDevice);
