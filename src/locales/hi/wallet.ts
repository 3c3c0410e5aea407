import type { wallet as source } from '../en/wallet';
import type { Translation } from '../translation';

export const wallet: Translation<typeof source> = {
  withdraw: {
    title: 'पैसे निकालें',
    amount: 'रकम',
    max: 'पूरा',
    maxLabel: 'पूरा उपलब्ध बैलेंस निकालें',
    available: '{{amount}} उपलब्ध',
    overLimit: 'आप {{amount}} तक निकाल सकते हैं। इतना ही बैलेंस उपलब्ध है।',
    to: 'किस खाते में',
    chooseAccount: 'खाता चुनें',
    continue: 'आगे बढ़ें',
    pinMessage: '{{account}} में {{amount}} भेजने के लिए',
    earlierSucceeded:
      'आपकी पिछली निकासी दर्ज हो चुकी थी, इसलिए यह नहीं भेजी गई। दूसरी निकासी चाहिए तभी आगे बढ़ें।',
    unconfirmed: {
      title: 'अभी पुष्टि नहीं हुई',
      message:
        '{{amount}} की निकासी का जवाब नहीं आया। फिर कोशिश करने पर पैसे दो बार नहीं निकलेंगे।',
      change: 'रकम या खाता बदलें',
      later: 'अभी नहीं',
    },
    applied: {
      title: 'निकासी दर्ज हो गई',
      message:
        'आपकी {{amount}} की निकासी हम तक पहुँच गई थी। इसे दोबारा भेजने की ज़रूरत नहीं है।',
      another: 'एक और निकासी करें',
    },
  },
  required: {
    amount: 'जितनी रकम निकालनी है, वह डालें।',
    holder: 'खाताधारक का नाम लिखें।',
    number: 'खाता नंबर डालें।',
    repeatedNumber: 'खाता नंबर दोबारा डालें।',
    ifsc: 'अपनी ब्रांच का IFSC डालें।',
  },
  blocked: {
    offline: 'पैसे निकालने के लिए इंटरनेट चाहिए।',
    suspended: 'बिज़नेस पर रोक रहने तक पैसे नहीं निकाल सकते।',
    noAccount: 'पैसे निकालने के लिए ज़रूरी',
    verifying: 'आपके बैंक खाते की जाँच चल रही है। उसके बाद पैसे निकाल सकेंगे।',
    failed: 'आपके बैंक खाते की जाँच असफल रही।',
    loadFailed: 'आपके बैंक खाते लोड नहीं हुए।',
  },
  addAccount: {
    title: 'बैंक खाता जोड़ें',
    holder: 'खाताधारक का नाम',
    holderHint: 'जैसा पासबुक या चेक पर लिखा है।',
    number: 'खाता नंबर',
    repeatedNumber: 'खाता नंबर दोबारा',
    mismatch: 'दोनों खाता नंबर एक जैसे नहीं हैं।',
    ifscHint: '11 अक्षर, जैसे HDFC0000053',
    privacy: 'इस फ़ोन में सिर्फ़ आख़िरी चार अंक रहते हैं।',
    submit: 'खाता जोड़ें',
    pinMessage: '{{account}} जोड़ने के लिए',
    added: 'खाता जुड़ गया। इसकी जाँच चल रही है।',
    offline: 'खाता जोड़ने के लिए इंटरनेट चाहिए।',
  },
  account: {
    holder: 'खाताधारक',
    ifsc: 'IFSC',
    sectionTitle: 'बैंक खाते',
    add: 'जोड़ें',
    status: {
      verifying: 'जाँच जारी',
      verified: 'जाँच पूरी',
      failed: 'जाँच असफल',
    },
    explanation: {
      verifying: 'हम बैंक से यह जानकारी जाँच रहे हैं। उसके बाद इस खाते में पैसे निकाल सकेंगे।',
      failed: 'यह खाता हटाएँ और पासबुक से देखकर दोबारा जोड़ें।',
    },
    added: 'कब जोड़ा',
    remove: 'खाता हटाएँ',
    removeTitle: 'यह खाता हटाएँ?',
    removeMessage: '{{account}} में पहले भेजी गई निकासी फिर भी पहुँचेगी।',
    removeConfirm: 'हटाएँ',
    removed: 'बैंक खाता हटा दिया',
    removeOffline: 'हटाने के लिए इंटरनेट चाहिए।',
  },
  withdrawal: {
    bankRef: 'बैंक रेफ़रेंस',
    status: {
      requested: 'दर्ज हुई',
      processing: 'रास्ते में',
      paid: 'पहुँच गई',
      rejected: 'नामंज़ूर',
      reversed: 'वापस आई',
    },
    step: {
      requested: 'आपने निकासी माँगी',
      processing: 'बैंक को भेजी गई',
      paid: 'आपके खाते में जमा',
      rejected: 'बैंक ने मना किया',
      reversed: 'बैंक ने लौटा दी',
    },
    explanation: {
      requested: 'बैंक में जमा होने तक यह रकम होल्ड पर रहेगी।',
      processing: 'बैंक इस पर काम कर रहा है। तब तक रकम होल्ड पर रहेगी।',
      paid: 'पैसे आपके बैंक खाते में पहुँच गए हैं।',
      rejected: 'वॉलेट से कोई पैसा नहीं कटा। यह रकम फिर से उपलब्ध है।',
      reversed: 'यह रकम आपके वॉलेट में वापस आ गई है।',
    },
  },
  available: 'उपलब्ध',
  held: 'होल्ड पर',
  ledger: {
    title: 'बही-खाता',
    titleToday: 'आज का बही-खाता',
    balanceAfter: 'इसके बाद बैलेंस: {{amount}}',
    empty: {
      title: 'अभी कोई एंट्री नहीं',
      message: 'हर जमा और निकासी उसके बाद के बैलेंस के साथ यहाँ दिखेगी।',
    },
  },
  withdrawals: {
    title: 'निकासी',
    empty: {
      title: 'अभी कोई निकासी नहीं',
      message: 'बैंक में भेजे गए पैसे यहाँ दिखेंगे।',
    },
  },
};
