import type { Tradition, Translated } from '@tapri/contract';

export const LAST_GAZETTED_DAY = '2027-12-31';

/** Each festival's names, and its dates in India. `docs/faith.md` gives the source. */
export const FESTIVAL_DATES: Record<Tradition, (Translated & { dates: string[] })[]> = {
  hindu: [
    { en: 'Lohri', hi: 'लोहड़ी', dates: ['2027-01-14', '2028-01-14'] },
    { en: 'Makar Sankranti', hi: 'मकर संक्रांति', dates: ['2027-01-15', '2028-01-15'] },
    { en: 'Pongal', hi: 'पोंगल', dates: ['2027-01-15', '2028-01-15'] },
    { en: 'Basant Panchami', hi: 'बसंत पंचमी', dates: ['2027-02-11', '2028-01-31'] },
    { en: 'Maha Shivaratri', hi: 'महाशिवरात्रि', dates: ['2027-03-06', '2028-02-23'] },
    { en: 'Holi', hi: 'होली', dates: ['2027-03-23', '2028-03-11'] },
    { en: 'Ugadi and Gudi Padwa', hi: 'उगादी और गुड़ी पड़वा', dates: ['2027-04-07', '2028-03-27'] },
    { en: 'Ram Navami', hi: 'राम नवमी', dates: ['2027-04-15', '2028-04-03'] },
    { en: 'Hanuman Jayanti', hi: 'हनुमान जयंती', dates: ['2027-04-20', '2028-04-09'] },
    { en: 'Rath Yatra', hi: 'रथ यात्रा', dates: ['2027-07-05', '2028-06-24'] },
    { en: 'Guru Purnima', hi: 'गुरु पूर्णिमा', dates: ['2027-07-18', '2028-07-06'] },
    { en: 'Raksha Bandhan', hi: 'रक्षाबंधन', dates: ['2027-08-17', '2028-08-05'] },
    { en: 'Janmashtami', hi: 'जन्माष्टमी', dates: ['2027-08-25', '2028-08-13'] },
    { en: 'Ganesh Chaturthi', hi: 'गणेश चतुर्थी', dates: ['2027-09-04', '2028-08-23'] },
    { en: 'Onam', hi: 'ओणम', dates: ['2027-09-12', '2028-09-01'] },
    { en: 'Navratri begins', hi: 'नवरात्रि शुरू', dates: ['2027-09-30', '2028-09-19'] },
    { en: 'Durga Ashtami', hi: 'दुर्गा अष्टमी', dates: ['2027-10-07', '2028-09-26'] },
    { en: 'Dussehra', hi: 'दशहरा', dates: ['2027-10-09', '2028-09-27'] },
    { en: 'Karwa Chauth', hi: 'करवा चौथ', dates: ['2027-10-18', '2028-10-07'] },
    { en: 'Diwali', hi: 'दिवाली', dates: ['2027-10-29', '2028-10-17'] },
    { en: 'Govardhan Puja', hi: 'गोवर्धन पूजा', dates: ['2027-10-30', '2028-10-18'] },
    { en: 'Bhai Dooj', hi: 'भाई दूज', dates: ['2027-10-31', '2028-10-19'] },
    { en: 'Chhath Puja', hi: 'छठ पूजा', dates: ['2027-11-04', '2028-10-23'] },
  ],
  muslim: [
    { en: 'Shab-e-Miraj', hi: 'शब-ए-मेराज', dates: ['2027-01-06', '2027-12-26', '2028-12-15'] },
    { en: 'Ramadan begins', hi: 'रमज़ान शुरू', dates: ['2027-02-09', '2028-01-29'] },
    { en: 'Jumat-ul-Vida', hi: 'जुमातुल विदा', dates: ['2027-03-05', '2028-02-25'] },
    { en: 'Eid al-Fitr', hi: 'ईद-उल-फ़ित्र', dates: ['2027-03-10', '2028-02-27'] },
    { en: 'Eid al-Adha (Bakrid)', hi: 'ईद-उल-अज़हा (बकरीद)', dates: ['2027-05-17', '2028-05-06'] },
    { en: 'Muharram (Ashura)', hi: 'मुहर्रम (आशूरा)', dates: ['2027-06-16', '2028-06-04'] },
    { en: 'Milad-un-Nabi', hi: 'मिलाद-उन-नबी', dates: ['2027-08-15', '2028-08-04'] },
    { en: "Hazrat Ali's birthday", hi: 'हज़रत अली का जन्मदिन', dates: ['2027-12-12', '2028-12-01'] },
  ],
  sikh: [
    {
      en: 'Guru Gobind Singh Jayanti',
      hi: 'गुरु गोबिंद सिंह जयंती',
      dates: ['2027-01-15', '2028-01-04'],
    },
    { en: 'Hola Mohalla', hi: 'होला मोहल्ला', dates: ['2027-03-23', '2028-03-11'] },
    { en: 'Vaisakhi', hi: 'बैसाखी', dates: ['2027-04-14', '2028-04-13'] },
    {
      en: 'Martyrdom of Guru Arjan Dev',
      hi: 'गुरु अर्जन देव का शहीदी दिवस',
      dates: ['2027-06-08', '2028-05-28'],
    },
    { en: 'Bandi Chhor Divas', hi: 'बंदी छोड़ दिवस', dates: ['2027-10-29', '2028-10-17'] },
    { en: 'Guru Nanak Jayanti', hi: 'गुरु नानक जयंती', dates: ['2027-11-14', '2028-11-02'] },
    {
      en: 'Martyrdom of Guru Tegh Bahadur',
      hi: 'गुरु तेग बहादुर का शहीदी दिवस',
      dates: ['2027-11-24', '2028-11-24'],
    },
  ],
  christian: [
    { en: 'Ash Wednesday', hi: 'राख बुधवार', dates: ['2027-02-10', '2028-03-01'] },
    { en: 'Maundy Thursday', hi: 'पुण्य गुरुवार', dates: ['2027-03-25', '2028-04-13'] },
    { en: 'Good Friday', hi: 'गुड फ़्राइडे', dates: ['2027-03-26', '2028-04-14'] },
    { en: 'Easter', hi: 'ईस्टर', dates: ['2027-03-28', '2028-04-16'] },
    { en: "All Souls' Day", hi: 'ऑल सोल्स डे', dates: ['2027-11-02', '2028-11-02'] },
    { en: 'Christmas', hi: 'क्रिसमस', dates: ['2027-12-25', '2028-12-25'] },
  ],
  buddhist: [
    { en: 'Losar', hi: 'लोसर', dates: ['2027-02-07', '2028-02-26'] },
    { en: 'Buddha Purnima', hi: 'बुद्ध पूर्णिमा', dates: ['2027-05-20', '2028-05-08'] },
    { en: 'Ashadha Purnima', hi: 'आषाढ़ पूर्णिमा', dates: ['2027-07-18', '2028-07-06'] },
  ],
  jain: [
    { en: 'Mahavir Jayanti', hi: 'महावीर जयंती', dates: ['2027-04-19', '2028-04-07'] },
    { en: 'Akshaya Tritiya', hi: 'अक्षय तृतीया', dates: ['2027-05-08', '2028-04-27'] },
    { en: 'Paryushan begins', hi: 'पर्युषण शुरू', dates: ['2027-08-28', '2028-08-17'] },
    { en: 'Samvatsari', hi: 'संवत्सरी', dates: ['2027-09-04', '2028-08-24'] },
    {
      en: 'Nirvana Kalyanak (Diwali)',
      hi: 'निर्वाण कल्याणक (दिवाली)',
      dates: ['2027-10-29', '2028-10-17'],
    },
  ],
};
