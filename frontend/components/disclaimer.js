export const DISCLAIMER = {
  heading: 'An estimate, not medical advice',
  body: 'Noonring is a wellness aid, not a medical device. UV readings and timers are estimates, and you can burn while the ring is green. Follow your sunscreen’s label, use shade and clothing too, and ask a doctor about your own skin.',
};
