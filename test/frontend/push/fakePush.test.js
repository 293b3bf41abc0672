import { NOTIFICATION_CATEGORIES } from '@noonring/core';
import { createFakePush } from '../../fakes/push';
import { describePushContract, installFakeTimers } from './pushContract';

installFakeTimers();

describePushContract((options) => {
  const push = createFakePush(options);
  const getActions = (item) => NOTIFICATION_CATEGORIES[item.category].actions;
  return {
    center: {
      getDelivered: () => push.getDelivered().map((item) => ({ ...item, ...item.payload })),
      setPermission: push.setPermission,
    },
    launchApp: () => push,
    getButtonTitles: (item) => getActions(item).map(({ title }) => title),
    tapButton: (item, title) =>
      push.fireAction(item, getActions(item).find((action) => action.title === title).id),
    tapBody: push.fireOpen,
  };
});
