import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown beside the title, such as a badge. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row gap="sm" wraps>
        <Text role="heading" aria-level={2} variant="caption" color="muted" isBold>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
