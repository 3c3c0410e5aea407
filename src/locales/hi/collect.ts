import type { collect as source } from '../en/collect';
import type { Translation } from '../translation';

export const collect: Translation<typeof source> = {
  title: 'पैसे लें',
  newCollection: 'नया पेमेंट लें',
  timeLeft: '{{time}} बाकी',
  mode: {
    amount: 'रकम डालें',
    amountShort: 'रकम',
    shopQr: 'मेरा QR',
  },
  amount: {
    label: 'रकम: {{amount}}',
    show: '{{amount}} का QR दिखाएँ',
    showAnyAmount: 'बिना रकम का QR दिखाएँ',
    offline: 'इंटरनेट नहीं है। अभी “मेरा QR” दिखाएँ।',
  },
  note: {
    label: 'नोट',
    placeholder: 'नोट लिखें (ज़रूरी नहीं)',
    tooLong: 'नोट {{maxLength}} अक्षरों तक ही रखें।',
  },
  create: {
    loading: 'QR बन रहा है',
    timeoutTitle: 'बहुत देर लग रही है',
    timeout: '{{amount}} का QR नहीं बन पाया।',
    timeoutAnyAmount: 'QR नहीं बन पाया।',
    failedTitle: 'QR नहीं बन पाया',
    retryIsSafe: 'फिर कोशिश करने से दूसरा QR नहीं बनेगा।',
    useShopQr: 'दुकान का QR दिखाएँ',
    goBack: 'रकम पर वापस जाएँ',
  },
  qr: {
    label: 'UPI QR कोड',
  },
  scan: {
    title: 'स्कैन करके पेमेंट करें',
    anyAmount: 'कोई भी रकम',
    waiting: 'पेमेंट का इंतज़ार',
    failed: 'पेमेंट असफल',
    failedAdvice: 'पैसा नहीं आया। ग्राहक दोबारा स्कैन कर सकते हैं।',
    offline: 'यह QR चालू है। इंटरनेट आते ही नतीजा दिखेगा।',
  },
  expired: {
    title: 'इस QR का समय खत्म हो गया',
    message:
      '{{amount}} समय पर नहीं आए। अगर ग्राहक पेमेंट कर चुके हैं, तो पैसा फिर भी आपके वॉलेट में आएगा और यहाँ दिखेगा।',
    offline: '{{amount}} आए या नहीं, यह इंटरनेट आने पर ही पता चलेगा।',
    renew: '{{amount}} का नया QR',
  },
  paid: {
    title: 'पेमेंट मिल गया',
    confirmedAt: 'बैंक ने {{time}} बजे पुष्टि की',
    from: 'किसने भेजा',
    reference: 'UPI रेफ़रेंस',
  },
  warning: {
    shortTitle: 'माँगी रकम से कम मिला',
    extraTitle: 'माँगी रकम से ज़्यादा मिला',
    repeatTitle: '{{paymentCount}} बार पेमेंट हुआ',
    amounts: 'आपने {{requested}} माँगे थे और {{paid}} मिले।',
    short: '{{difference}} अभी बाकी हैं।',
    collectRest: 'बाकी {{amount}} लें',
    extra: 'ज़्यादा आए {{difference}} लौटाने के लिए सपोर्ट से कहें।',
  },
  shopQr: {
    hint: 'ग्राहक स्कैन करके खुद रकम डालते हैं। पेमेंट आते ही यहाँ दिखेगा।',
    offline: 'ग्राहक अब भी इस QR पर पेमेंट कर सकते हैं। इंटरनेट आते ही पेमेंट दिखेंगे।',
    latest: 'इस QR पर हाल के पेमेंट',
  },
  share: {
    action: 'शेयर करें',
    copyLink: 'लिंक कॉपी',
    amount: '{{name}} को किसी भी UPI ऐप से {{amount}} भेजें: {{url}}',
    anyAmount: '{{name}} को किसी भी UPI ऐप से पेमेंट करें: {{url}}',
    failed: 'फ़ोटो शेयर नहीं हो पाई। फिर कोशिश करें।',
  },
  poster: {
    action: 'पोस्टर',
    headline: 'स्कैन करके पेमेंट करें',
    subline: 'हर UPI ऐप से चलता है',
    upiId: 'UPI ID: {{vpa}}',
  },
  open: {
    chip: '{{requestCount}} बाकी',
    title: 'पेमेंट का इंतज़ार',
    hint: 'QR दोबारा दिखाने के लिए उस पर टैप करें।',
    failed: 'कोशिश असफल',
    loadMore: 'पुराने दिखाएँ',
    emptyTitle: 'कोई पेमेंट बाकी नहीं',
    emptyMessage: 'पेमेंट आने या समय खत्म होने तक QR यहाँ रहता है।',
  },
  suspended: {
    title: 'पैसे लेना अभी बंद है',
    message: 'बिज़नेस पर रोक रहने तक QR नहीं दिखा सकते। वॉलेट में जमा पैसा आपका ही है।',
    action: 'सपोर्ट से बात करें',
  },
  vpa: {
    verifyingTitle: 'आपकी UPI ID की जाँच हो रही है',
    verifying:
      'रकम वाला QR अभी से चालू है। दुकान के QR के पेमेंट जाँच पूरी होने पर वॉलेट में आएँगे।',
    failedTitle: 'आपकी UPI ID की जाँच असफल रही',
    correct: 'UPI ID ठीक करें',
    failedOwner: 'इसे ठीक करने तक दुकान के QR के पेमेंट वॉलेट में नहीं आएँगे।',
    failedCashier:
      'मालिक से इसे ठीक करने को कहें। तब तक दुकान के QR के पेमेंट वॉलेट में नहीं आएँगे।',
  },
  banner: {
    mismatch: 'आपने {{amount}} माँगे थे',
    repeat: 'इस QR पर पहले ही पेमेंट हो चुका था',
    received: '{{amount}} मिले',
    paymentCount: '{{paymentCount}} पेमेंट में',
  },
  speech: {
    rupees_one: '{{count}} रुपया',
    rupees_other: '{{count}} रुपये',
    paise_one: '{{count}} पैसा',
    paise_other: '{{count}} पैसे',
    received: '{{amount}} प्राप्त हुए',
    receivedTotal: '{{paymentCount}} पेमेंट में {{amount}} प्राप्त हुए',
  },
};
