import type { ReactElement } from 'react';

import { MAX_SEARCH_LENGTH } from '../../../src/domain/search';
import { t } from '../../../src/i18n';
import { Icon } from '../common/Icon';

export function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactElement {
  return (
    <div role="search" className="search-field">
      <Icon name="search" />
      <input
        type="search"
        aria-label={t('ranking.search.label')}
        placeholder={t('publicPage.search.placeholder')}
        autoComplete="off"
        autoCorrect="off"
        spellCheck={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}
