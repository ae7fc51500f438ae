import { pagePathIn, type PageName } from '@tapri/contract';

import { useToast } from '../components/Toast';
import { useDevice } from '../device/useDevice';
import { useLanguage } from '../i18n/language';
import { useAccount } from '../session/useSession';

/** Opens one of the server's public pages in the browser, in the app's language. */
export function useOpenPage(): (page: PageName) => void {
  const { links } = useDevice();
  const account = useAccount();
  const language = useLanguage();
  const toast = useToast();

  return page => {
    links.open(account.api().getUri({ url: pagePathIn(language, page) })).catch(toast.showError);
  };
}
