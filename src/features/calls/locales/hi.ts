import type { callsEn } from './en';

export const callsHi: typeof callsEn = {
  title: 'कॉल',
  newCall: 'नई कॉल',
  start: 'कॉल करें',
  filters: { all: 'सभी', missed: 'मिस्ड' },
  empty: {
    all: { title: 'अभी कोई कॉल नहीं', hint: 'दोस्त को यहाँ से कॉल करें, और ग्रुप को उसकी चैट से।' },
    missed: { title: 'कोई मिस्ड कॉल नहीं', hint: 'छूटी हुई कॉल यहाँ दिखेंगी।' },
  },
  media: { audio: 'ऑडियो कॉल', video: 'वीडियो कॉल' },
  direction: { incoming: 'इनकमिंग', outgoing: 'आउटगोइंग' },
  outcome: { ringing: 'घंटी बज रही है', active: 'जारी है', missed: 'मिस्ड', declined: 'काटी गई' },
  duration: {
    seconds: '{{seconds}} सेकंड',
    minutes: '{{minutes}} मिनट',
    hours: '{{hours}} घंटे {{minutes}} मिनट',
  },

  incoming: { audio: 'ऑडियो कॉल आ रही है', video: 'वीडियो कॉल आ रही है' },
  incomingFrom: { audio: '{{name}} की ऑडियो कॉल', video: '{{name}} की वीडियो कॉल' },
  accept: 'उठाएँ',
  decline: 'काटें',
  join: 'जुड़ें',

  status: {
    calling: 'कॉल लग रही है…',
    ringing: 'घंटी जा रही है…',
    connecting: 'कनेक्ट हो रही है…',
    reconnecting: 'फिर से कनेक्ट हो रही है…',
    ended: 'कॉल खत्म हुई',
    declined: 'कॉल काट दी गई',
    busy: 'दूसरी कॉल पर हैं',
    noAnswer: 'कोई जवाब नहीं',
    dropped: 'कनेक्शन टूट गया',
  },
  ongoing: 'कॉल चल रही है',
  minimise: 'कॉल की स्क्रीन छोटी करें',
  returnToCall: 'कॉल पर लौटें',
  you: 'आप',
  muted: 'म्यूट है',
  mute: 'म्यूट',
  unmute: 'अनम्यूट',
  camera: 'कैमरा',
  turnCameraOn: 'कैमरा चालू करें',
  turnCameraOff: 'कैमरा बंद करें',
  flip: 'पलटें',
  end: 'काटें',
  audioRoute: 'ऑडियो आउटपुट',
  audioRouteIs: 'ऑडियो आउटपुट: {{route}}',
  routes: { earpiece: 'ईयरपीस', speaker: 'स्पीकर', bluetooth: 'ब्लूटूथ', wired: 'ईयरफ़ोन' },
  bluetooth: {
    title: 'ब्लूटूथ हेडसेट से बात करें',
    reason: 'फ़ोन आस-पास के डिवाइस ढूँढने की अनुमति माँगेगा। Tapri इससे सिर्फ़ कॉल को आपके हेडसेट तक पहुँचाता है।',
    continue: 'आगे बढ़ें',
    denied: 'सेटिंग में Tapri को "आस-पास के डिवाइस" की अनुमति दें, फिर दोबारा ब्लूटूथ चुनें।',
  },

  denied: {
    microphone: {
      title: 'कॉल के लिए माइक चाहिए',
      hint: 'सेटिंग में Tapri को माइक की अनुमति दें, ताकि लोग आपको सुन सकें।',
    },
    camera: {
      title: 'वीडियो कॉल के लिए कैमरा चाहिए',
      hint: 'सेटिंग में Tapri को कैमरे की अनुमति दें, ताकि लोग आपको देख सकें।',
    },
  },
};
