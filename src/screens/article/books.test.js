import { screen } from '@testing-library/react-native';
import { SMALL_BOOK } from '../../../testing/epub.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { installApp, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

const seesLine = (name) => screen.findByRole('img', { name }, PATIENT);

test.each(['android', 'ios'])(
  'on %s a book is chosen, prepared for, left in a chapter, and deleted',
  async (os) => {
    await installApp(os);
    await press('News', 'tab');
    await press('Your texts', 'radio');
    fileDialogs.choose('book.epub', SMALL_BOOK.slice(0, 900));
    await press('Choose a file');
    await sees(/This file is damaged/);
    fileDialogs.choose('book.epub', SMALL_BOOK);
    await press('Choose a file');
    await sees('ルーム');

    await press('Unknown words');
    await press(/^電車/, 'checkbox');
    await press('I know these');
    await sees('1 word known · Undo');
    expect(screen.queryByRole('checkbox', { name: /^電車/ })).toBeNull();
    await press(/^友達/, 'checkbox');
    await press('Add 1 to a list');
    await press('Make the list');
    await sees('Add all to a list');
    await press('Know more than this? Find my level');
    await sees('Start where it gets new');
    await press('Back');
    await press('Back');

    await press('Chapters');
    await press(/^夜/);
    await seesLine('1番の店で雨を見ました。');
    await press('Back');
    await sees(/49%.read/);
    await press(/^雨の日/);
    await seesLine('1番の店で雨を見ました。');

    await press('Chapters');
    await press('Delete this text');
    await press('Delete text');
    await sees('Nothing of yours yet');
  },
);
