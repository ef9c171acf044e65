import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';

interface CollapsibleSectionProps {
  title: string;
  /** The section's current settings, in a few words. */
  summary: string;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A row of a ListCard that opens to show its fields. */
export function CollapsibleSection({
  title,
  summary,
  isExpanded,
  onToggle,
  children,
}: CollapsibleSectionProps): ReactElement {
  const { focusedPath, scrollIntoView } = useKeypadFormContext();
  const viewRef = useRef<View>(null);
  const isBrowsed = isExpanded && focusedPath === null;

  useEffect(() => {
    if (isBrowsed && viewRef.current) scrollIntoView(viewRef.current);
  }, [isBrowsed, scrollIntoView]);

  return (
    <View ref={viewRef}>
      <ListRow
        title={title}
        subtitle={summary}
        isExpanded={isExpanded}
        trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        onPress={onToggle}
      />
      {isExpanded && (
        <Column gap={10} style={{ paddingHorizontal: 12, paddingBottom: 14 }}>
          {children}
        </Column>
      )}
    </View>
  );
}
