import type { more as source } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof source> = {
  save: 'सेव करें',
  support: 'सपोर्ट',
  unreadReplies_one: '{{count}} जवाब',
  unreadReplies_other: '{{count}} जवाब',
  privacy: 'प्राइवेसी',
  version: 'बोहनी {{version}}',
  sections: {
    business: 'बिज़नेस',
    app: 'ऐप',
    security: 'सुरक्षा',
  },
  roles: {
    owner: 'मालिक',
    cashier: 'कैशियर',
  },
  voice: {
    title: 'पेमेंट की आवाज़',
    on: {
      label: 'चालू',
      description: 'बोहनी खुला हो, तो हर पेमेंट बोलकर बताता है',
    },
    off: {
      label: 'बंद',
      description: 'पेमेंट सिर्फ़ स्क्रीन पर दिखाता है',
    },
  },
  language: {
    title: 'भाषा',
    followPhone: 'फ़ोन की भाषा',
  },
  verification: {
    verified: 'सत्यापित',
    verifying: 'जाँच जारी',
    failed: 'जाँच नाकाम',
    pending: 'पुष्टि बाकी',
  },
  profile: {
    title: 'प्रोफ़ाइल',
    since: '{{month}} से बोहनी पर',
    signInSection: 'आपका साइन इन',
  },
  displayName: {
    title: 'दुकान का नाम बदलें',
    printedQrs: 'नए QR पर नया नाम दिखेगा। पहले से छपे QR भी चलते रहेंगे।',
    saved: 'दुकान का नाम बदल गया',
  },
  vpa: {
    title: 'UPI ID बदलें',
    current: 'अभी की UPI ID',
    new: 'नई UPI ID',
    printedQrs:
      'हम जाँचेंगे कि नई UPI ID आपकी है। पहले से छपे QR का पैसा इसी वॉलेट में आता रहेगा।',
    reprintQrs:
      'हम जाँचेंगे कि नई UPI ID आपकी है। अभी की UPI ID सत्यापित नहीं है, इसलिए छपे हुए QR बदल दें।',
    pinMessage: 'UPI ID बदलकर {{vpa}} करने के लिए',
    saved: 'UPI ID बदल गई',
    verifyingTitle: 'आपकी UPI ID की जाँच हो रही है',
    verifyingMessage:
      'रकम वाले QR अभी से चलेंगे। दुकान के QR का पैसा जाँच पूरी होने पर वॉलेट में आएगा।',
    failedTitle: 'आपकी UPI ID सत्यापित नहीं हो पाई',
    failedAdvice: {
      owner: 'नीचे इसे ठीक करने तक दुकान के QR का पैसा वॉलेट में नहीं आएगा।',
      cashier: 'मालिक के ठीक करने तक दुकान के QR का पैसा वॉलेट में नहीं आएगा।',
    },
  },
  mobile: {
    verifyTitle: 'मोबाइल नंबर की पुष्टि करें',
    verifyMessage:
      'नए फ़ोन पर साइन इन करने या पासवर्ड भूलने पर यही नंबर काम आएगा। इसे जाँचने के लिए हम एक कोड भेजेंगे।',
    wrongNumber: 'नंबर गलत है? बदलें',
    verified: 'मोबाइल नंबर की पुष्टि हो गई',
    changeTitle: 'मोबाइल नंबर बदलें',
    current: 'अभी का नंबर',
    new: 'नया मोबाइल नंबर',
    newHint: 'इसे जाँचने के लिए हम कोड भेजेंगे',
    pinMessage: 'नंबर बदलकर {{mobile}} करने के लिए',
    changed: 'मोबाइल नंबर बदल गया',
  },
  pin: {
    title: 'पिन बदलें',
    currentTitle: 'अभी का पिन डालें',
    currentMessage: 'इसके बाद नया पिन चुनेंगे।',
    newTitle: 'नया पिन चुनें',
    newMessage: 'ऐसे 4 अंक चुनें जो कोई भाँप न सके।',
    forgotMessage:
      'साइन आउट करें, पासवर्ड डालें, फिर “पिन भूल गए?” दबाएँ। नया पिन बनाने के लिए हम कोड भेजेंगे।',
    saved: 'पिन बदल गया',
  },
  password: {
    title: 'पासवर्ड बदलें',
    current: 'अभी का पासवर्ड',
    otherPhones: 'इस फ़ोन पर आप साइन इन रहेंगे। आपके बाकी फ़ोन साइन आउट हो जाएँगे।',
    saved: 'पासवर्ड बदल गया',
  },
  devices: {
    title: 'भरोसेमंद फ़ोन',
    introduction:
      'इन फ़ोन पर पासवर्ड और पिन से साइन इन हो जाता है। जो फ़ोन खो गया हो या आपका न हो, उसे हटा दें।',
    unnamed: 'बिना नाम का फ़ोन',
    current: 'यह फ़ोन',
    lastUsed: 'आख़िरी बार: {{time}}',
    remove: 'हटाएँ',
    removeNamed: '{{name}} हटाएँ',
    removeTitle: '{{name}} हटाएँ?',
    removeMessage:
      'वह फ़ोन अभी साइन आउट हो जाएगा। उस पर फिर साइन इन करने के लिए आपके मोबाइल पर आया कोड लगेगा।',
    removeCurrentMessage:
      'आप यही फ़ोन चला रहे हैं। आप अभी साइन आउट हो जाएँगे और फिर साइन इन करने के लिए कोड लगेगा।',
    removed: 'फ़ोन हटा दिया',
  },
  staff: {
    title: 'स्टाफ़',
    cashierCount_one: '{{count}} कैशियर',
    cashierCount_other: '{{count}} कैशियर',
    emptyTitle: 'अभी कोई कैशियर नहीं',
    permissions:
      'कैशियर पेमेंट ले सकते हैं और आज के लेन-देन देख सकते हैं। वे न पैसे निकाल सकते हैं, न बैंक की जानकारी देख सकते हैं।',
    showMore: 'और दिखाएँ',
    status: {
      active: 'चालू',
      invited: 'न्योता भेजा',
      deactivated: 'बंद',
    },
    explanations: {
      active:
        'बंद करते ही यह कैशियर साइन आउट हो जाएँगे। इनके लिए हुए पेमेंट आपके हिसाब में बने रहेंगे।',
      invited: 'अभी जुड़े नहीं हैं। कोड {{mobile}} पर जाता है और 24 घंटे चलता है।',
      deactivated: 'जब तक आप फिर चालू नहीं करते, यह कैशियर साइन इन नहीं कर सकते।',
    },
    actions: {
      invitation: 'न्योता दोबारा भेजें',
      deactivate: 'बंद करें',
      reactivate: 'फिर चालू करें',
    },
    results: {
      invitation: '{{username}} को नया कोड भेज दिया',
      deactivate: '{{username}} का खाता बंद कर दिया',
      reactivate: '{{username}} फिर साइन इन कर सकते हैं',
      reinvite: 'चालू हो गया। {{username}} को जोड़ने के लिए न्योता दोबारा भेजें।',
    },
  },
  invitation: {
    title: 'कैशियर जोड़ें',
    username: 'कैशियर का यूज़रनेम',
    mobile: 'कैशियर का मोबाइल नंबर',
    nextTitle: 'आगे क्या होगा',
    nextMessage:
      'उन्हें SMS से कोड मिलेगा। बोहनी खोलकर “स्टाफ़ का न्योता मिला है? यहाँ जुड़ें” दबाएँगे, फिर अपना पासवर्ड और पिन चुनेंगे।',
    submit: 'न्योता भेजें',
    sent: '{{mobile}} पर न्योता भेज दिया',
  },
  deletion: {
    title: 'खाता मिटाएँ',
    owner: {
      scope:
        'इससे बोहनी पर {{name}} आपके और पूरे स्टाफ़ के लिए बंद हो जाएगा। यह वापस नहीं हो सकता।',
      erased: 'आपके और स्टाफ़ के पासवर्ड, पिन और भरोसेमंद फ़ोन। सब साइन आउट हो जाएँगे।',
      kept: 'लेन-देन, निकासी, बिज़नेस और बैंक की जानकारी, यूज़रनेम, मोबाइल नंबर और सपोर्ट के संदेश। भारतीय कानून के तहत इन्हें रखना ज़रूरी है।',
    },
    cashier: {
      scope:
        'इससे सिर्फ़ आपका लॉगिन मिटेगा। {{name}} और उसके वॉलेट पर असर नहीं होगा। यह वापस नहीं हो सकता।',
      erased: 'आपका पासवर्ड, पिन और भरोसेमंद फ़ोन। आप हर जगह से साइन आउट हो जाएँगे।',
      kept: 'आपका यूज़रनेम, मोबाइल नंबर और सपोर्ट के संदेश, जैसा भारतीय कानून कहता है। आपके लिए हुए पेमेंट बिज़नेस के हिसाब में रहेंगे।',
    },
    erasedTitle: 'तुरंत मिट जाएगा',
    keptTitle_one: '{{count}} साल तक रखा जाएगा',
    keptTitle_other: '{{count}} साल तक रखा जाएगा',
    balanceTitle: 'वॉलेट में अभी {{amount}} हैं',
    balanceMessage: 'पहले इसे निकाल लें। बाद में यह सिर्फ़ सपोर्ट के ज़रिए मिलेगा।',
    openWallet: 'वॉलेट खोलें',
    nextSteps:
      'हमारी वेबसाइट आपका यूज़रनेम ({{username}}), पासवर्ड और एक कोड माँगेगी। वहाँ पुष्टि करने से पहले कुछ नहीं मिटेगा।',
    openWebsite: 'वेबसाइट पर आगे बढ़ें',
  },
};
