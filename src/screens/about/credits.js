/** @typedef {{ title: string, text: string, links: { label: string, url: string }[] }} Credit */

const CC_BY_SA = { label: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' };

/** @type {Credit[]} */
export const CREDITS = [
  {
    title: 'Dictionary',
    text: 'JMdict is the property of the Electronic Dictionary Research and Development Group, and is used under the group’s licence, CC BY-SA 4.0. The database in this app is adapted from it and has the same licence.',
    links: [
      {
        label: 'The JMdict project',
        url: 'https://www.edrdg.org/wiki/index.php/JMdict-EDICT_Dictionary_Project',
      },
      { label: 'EDRDG licence', url: 'https://www.edrdg.org/edrdg/licence.html' },
    ],
  },
  {
    title: 'Example sentences',
    text: 'By Tatoeba’s contributors. Each sentence links to its page there. Their furigana are generated, and can be wrong.',
    links: [
      { label: 'Tatoeba', url: 'https://tatoeba.org' },
      { label: 'CC BY 2.0 FR', url: 'https://creativecommons.org/licenses/by/2.0/fr/' },
    ],
  },
  {
    title: 'Kanji',
    text: 'KANJIDIC2 is the property of the Electronic Dictionary Research and Development Group, and is used under the group’s licence, CC BY-SA 4.0. Kanji levels are guided by Jonathan Waller’s lists (CC BY), converted by Bluskyo. The course’s kanji pages and the notes on kana are model-written.',
    links: [
      {
        label: 'The KANJIDIC project',
        url: 'https://www.edrdg.org/wiki/index.php/KANJIDIC_Project',
      },
      { label: 'The kanji levels', url: 'https://github.com/Bluskyo/JLPT_Vocabulary' },
    ],
  },
  {
    title: 'Strokes',
    text: 'Stroke order and components are adapted from KanjiVG, by Ulrich Apel.',
    links: [
      { label: 'KanjiVG', url: 'https://kanjivg.tagaini.net' },
      { label: 'CC BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0/' },
    ],
  },
  {
    title: 'The course',
    text: 'The lessons, with their meanings, sentences, notes, phrases and translations, are model-written. Spellings and readings are checked against JMdict.',
    links: [],
  },
  {
    title: 'Pictures',
    text: 'All emojis designed by OpenMoji, the open-source emoji and icon project.',
    links: [{ label: 'OpenMoji', url: 'https://openmoji.org' }, CC_BY_SA],
  },
  {
    title: 'JLPT levels',
    text: 'The course’s choice of words is guided by the lists of Jonathan Waller (CC BY), matched to JMdict by Stephen Kraus (CC BY-SA 4.0). There is no official list, so levels are approximate.',
    links: [
      { label: 'JLPT Resources', url: 'http://www.tanos.co.uk/jlpt/' },
      { label: 'The matched lists', url: 'https://github.com/stephenmk/yomitan-jlpt-vocab' },
      CC_BY_SA,
    ],
  },
  {
    title: 'Font and icons',
    text: 'Noto Sans JP, © 2014-2021 Adobe, under the SIL Open Font License 1.1. Icons by Lucide’s contributors, under the ISC licence.',
    links: [{ label: 'Open Font License', url: 'https://openfontlicense.org' }],
  },
  {
    title: 'Word frequency',
    text: 'From TUBELEX, under the licence below.',
    links: [{ label: 'TUBELEX', url: 'https://github.com/naist-nlp/tubelex' }],
  },
  {
    title: 'Names and pitch accent',
    text: 'From the dictionary of Open JTalk, by the Nara Institute of Science and Technology, the UniDic Consortium and the Nagoya Institute of Technology, under the licences below.',
    links: [{ label: 'Open JTalk', url: 'https://open-jtalk.sourceforge.net' }],
  },
];

/** Its licence asks for these words to go with every copy. */
export const TUBELEX_NOTICE = [
  'BSD 3-Clause License',
  'Copyright (c) 2022-4, Adam Nohejl All rights reserved.',
  'Redistribution and use in source and binary forms, with or without modification, are permitted provided that the following conditions are met:',
  '1. Redistributions of source code must retain the above copyright notice, this list of conditions and the following disclaimer.',
  '2. Redistributions in binary form must reproduce the above copyright notice, this list of conditions and the following disclaimer in the documentation and/or other materials provided with the distribution.',
  '3. Neither the name of the copyright holder nor the names of its contributors may be used to endorse or promote products derived from this software without specific prior written permission.',
  'THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS "AS IS" AND ANY EXPRESS OR IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS FOR A PARTICULAR PURPOSE ARE DISCLAIMED. IN NO EVENT SHALL THE COPYRIGHT HOLDER OR CONTRIBUTORS BE LIABLE FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR SERVICES; LOSS OF USE, DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER IN CONTRACT, STRICT LIABILITY, OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF THE USE OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.',
].join('\n\n');
