import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  appName: 'बोहनी',
  back: 'वापस',
  cancel: 'रहने दें',
  done: 'हो गया',
  tryAgain: 'फिर कोशिश करें',
  loading: 'लोड हो रहा है',
  loadFailed: 'यह लोड नहीं हो पाया',
  copied: 'कॉपी हो गया',
  copyValue: '{{label}} कॉपी करें',
  showPassword: 'पासवर्ड दिखाएँ',
  hidePassword: 'पासवर्ड छिपाएँ',
  decimalPoint: 'दशमलव',
  backspace: 'आख़िरी अंक मिटाएँ',
  enterPin: 'अपना पिन डालें',
  pinProgress: '{{total}} में से {{entered}} अंक डाले गए',
  walletBalance: 'वॉलेट बैलेंस',
  today: 'आज',
  yesterday: 'कल',
  // A no-break space keeps the period's name with its time.
  time: {
    earlyHours: 'रात\u00a0{{time}}',
    morning: 'सुबह\u00a0{{time}}',
    afternoon: 'दोपहर\u00a0{{time}}',
    evening: 'शाम\u00a0{{time}}',
    night: 'रात\u00a0{{time}}',
  },
  tabs: {
    Home: 'होम',
    Collect: 'पैसे लें',
    Transactions: 'लेन-देन',
    Wallet: 'वॉलेट',
    More: 'मेन्यू',
  },
  offline: 'आप ऑफ़लाइन हैं।',
  offlineSince: 'आप ऑफ़लाइन हैं। आख़िरी अपडेट: {{time}}',
  notSavedOffline: {
    title: 'इसे देखने के लिए इंटरनेट चाहिए',
    message: 'इंटरनेट आते ही यह अपने आप खुल जाएगा।',
  },
  suspended: 'आपके बिज़नेस पर रोक लगी है। अभी पैसे ले या निकाल नहीं सकते।',
  getHelp: 'मदद लें',
  list: {
    loadMoreFailed: 'पुरानी एंट्री लोड नहीं हुईं।',
    loadMoreOffline: 'इंटरनेट आने पर पुरानी एंट्री दिखेंगी।',
    loadMore: 'पुरानी एंट्री दिखाएँ',
  },
  discard: {
    title: 'लिखा हुआ हटा दें?',
    message: 'यह सेव नहीं हुआ है। बाहर जाने पर मिट जाएगा।',
    confirm: 'हटा दें',
    cancel: 'लिखना जारी रखें',
  },
};
