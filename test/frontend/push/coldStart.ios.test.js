import { createIosDevice } from './iosDevice';
import { describeColdStart } from './coldStart';

describeColdStart(createIosDevice);
