import type { FactGroup } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@shared/components/Card';
import { Section } from '@shared/components/Section';

import { Fact } from './Fact';

export function Facts({ groups }: { groups: FactGroup[] }): ReactNode {
  const { t } = useTranslation();

  return groups.map(({ heading, facts }) => (
    <Section key={heading} title={t(`settings.factHeadings.${heading}`)}>
      <Card className="gap-4">
        {facts.map(name => (
          <Fact key={name} name={name} />
        ))}
      </Card>
    </Section>
  ));
}
