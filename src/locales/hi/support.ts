import type { support as source } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof source> = {
  offline: 'इंटरनेट आने पर आप इसे भेज सकेंगे।',
  status: { open: 'खुला', answered: 'जवाब आया', closed: 'बंद' },
  list: {
    title: 'सपोर्ट',
    newReply: 'नया जवाब',
    emptyTitle: 'मदद चाहिए?',
    emptyMessage:
      'पेमेंट, निकासी या किसी और बात के लिए टिकट खोलें। हमारे जवाब यहीं दिखेंगे।',
  },
  newTicket: {
    title: 'नया टिकट',
    subject: 'विषय',
    subjectExample: 'जैसे: पेमेंट नहीं दिख रहा',
    subjectRequired: 'दो-चार शब्दों में परेशानी लिखें।',
    message: 'क्या हुआ?',
    messageRequired: 'बताएँ कि क्या हुआ।',
    messageHint: 'अपना पिन, पासवर्ड या OTP कभी न लिखें।',
    linkPayment: 'लेन-देन जोड़ें',
    unlinkPayment: 'टिकट से लेन-देन हटाएँ',
    submit: 'सपोर्ट को भेजें',
  },
  picker: {
    title: 'लेन-देन चुनें',
    hint: 'पुराना हो तो उसे लेन-देन में खोलकर वहीं से मदद माँगें।',
    empty: 'जोड़ने के लिए अभी कोई लेन-देन नहीं है।',
  },
  photo: {
    title: 'फ़ोटो',
    add: 'फ़ोटो जोड़ें',
    attached: 'फ़ोटो जुड़ गई',
    remove: 'फ़ोटो हटाएँ',
    open: 'फ़ोटो खोलें',
    reload: 'फ़ोटो लोड करने के लिए टैप करें',
    pickFailed: 'आपकी फ़ोटो नहीं खुल पाईं। फिर कोशिश करें।',
  },
  thread: {
    agent: 'बोहनी सपोर्ट',
    awaitingReply: 'आपका संदेश मिल गया है। हम यहीं जवाब देंगे।',
    closed: 'यह टिकट बंद हो चुका है। और मदद चाहिए?',
    reply: 'जवाब लिखें',
    send: 'भेजें',
  },
};
