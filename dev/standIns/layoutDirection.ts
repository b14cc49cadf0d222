// Applies `?direction=rtl` on import, because libraries read `I18nManager.isRTL` as they load.
import { I18nManager } from 'react-native';

const isRightToLeft = new URLSearchParams(location.search).get('direction') === 'rtl';

document.dir = isRightToLeft ? 'rtl' : 'ltr';
I18nManager.isRTL = isRightToLeft;
