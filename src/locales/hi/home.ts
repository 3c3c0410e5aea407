import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  collect: 'पैसे लें',
  collectedToday: 'आज मिले',
  paymentsToday: 'आज के पेमेंट',
  recent: 'हाल के लेन-देन',
  seeAll: 'सभी देखें',
  empty: {
    title: 'अभी कोई पेमेंट नहीं — पहली बोहनी करें',
    message: 'हर पेमेंट आते ही यहाँ दिखेगा।',
  },
  offline: {
    message: 'दुकान का QR चालू है',
    action: 'दिखाएँ',
  },
  verifyMobile: {
    message: 'क्या {{mobile}} आपका नंबर है?',
    action: 'जाँचें',
  },
  voice: {
    turnOff: 'पेमेंट की आवाज़ बंद करें',
    turnOn: 'पेमेंट की आवाज़ चालू करें',
    turnedOff: 'पेमेंट की आवाज़ बंद है',
    turnedOn: 'हर पेमेंट बोलकर बताया जाएगा',
  },
};
