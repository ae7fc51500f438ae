import type { ReactNode } from 'react';

import { Card } from '@shared/components/Card';
import { Section } from '@shared/components/Section';

export function FactGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-4">{children}</Card>
    </Section>
  );
}
