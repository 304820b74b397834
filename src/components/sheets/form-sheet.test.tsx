import '../../../test/support/screens/native-mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { nicknameRule } from '@/helpers/input-rules';
import { i18n } from '@/locale/i18n';

import { NameSheet } from './name-sheet';
import { TargetSheet } from './target-sheet';

// The real sheet's portal delivers new children one commit late. This one never delivers them.
jest.mock('./sheet', () => ({
    Sheet: ({ children }) => require('react').useState(children)[0],
}));

const sheetProps = { title: 'Edit', isBusy: false, onSubmit: jest.fn(), onClose: jest.fn() };
const nameProps = { label: 'Name', initialName: '', rule: nicknameRule, characterLimit: 30 };

test.each([
    ['Name', <NameSheet key="name" {...sheetProps} {...nameProps} />],
    ['Target attempts', <TargetSheet key="target" {...sheetProps} submitLabel="Save" />],
])('text typed into "%s" does not wait for the portal', async (label, sheet) => {
    render(<I18nextProvider i18n={i18n}>{sheet}</I18nextProvider>);

    fireEvent.changeText(screen.getByLabelText(label), '12');

    expect(await screen.findByDisplayValue('12')).toBeOnTheScreen();
});
