import { createIosDevice } from './iosDevice';
import { describePhoneContract, describePushContract, installFakeTimers } from './pushContract';

installFakeTimers();
describePushContract(createIosDevice);
describePhoneContract(createIosDevice);
