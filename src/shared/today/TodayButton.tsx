import type { ReactNode } from 'react';

import { Button } from '../components/Button';

export function TodayButton(props: { label: string; onPress: () => void }): ReactNode {
  return <Button variant="secondary" size="small" {...props} />;
}
