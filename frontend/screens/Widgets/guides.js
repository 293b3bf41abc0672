const HOME_SCREEN = {
  title: 'Home screen',
  description: 'Your UV and your timer, kept up to date while the app is closed.',
};

/** The text of each card, by platform. */
export const GUIDES = {
  ios: {
    homeScreen: {
      ...HOME_SCREEN,
      steps: [
        'Touch and hold an empty part of your home screen.',
        'Tap Edit, then Add Widget, and search for Noonring.',
        'Choose UV index or Sunscreen timer.',
      ],
    },
    lockScreen: {
      title: 'Lock screen',
      description: 'See how long you have left without unlocking.',
      steps: ['Touch and hold your lock screen, then tap Customise.', 'Tap Add Widgets and choose Noonring.'],
    },
    watch: {
      title: 'Apple Watch',
      description: 'Start, reapply and get your reminder, even when your iPhone is out of range.',
      steps: [
        'In the Watch app on your iPhone, install Noonring.',
        'Open Noonring on your watch and allow notifications.',
        'Touch and hold your watch face, tap Edit, and pick Noonring under Complications.',
      ],
    },
  },
  android: {
    homeScreen: {
      ...HOME_SCREEN,
      steps: [
        'Touch and hold an empty part of your home screen.',
        'Tap Widgets and find Noonring.',
        'Drag UV index or Sunscreen timer into place.',
      ],
    },
    lockScreen: {
      title: 'Lock screen',
      description: 'The same widgets work on phones that offer lock-screen widgets.',
      steps: [
        'Turn on widgets in your phone’s lock screen settings.',
        'Swipe to the widgets on your lock screen, touch and hold, and add Noonring.',
      ],
    },
  },
};
