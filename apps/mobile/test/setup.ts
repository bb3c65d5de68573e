import { i18n } from '../src/translations';

beforeEach(() => i18n.changeLanguage('en'));
