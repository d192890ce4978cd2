import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { hideSplash } from '@/shared/platform/launch';
import { COLUMN, EmptyState } from '@/shared/ui';

interface TroubleScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function TroubleScreen({ title, message, onRetry }: TroubleScreenProps): ReactElement {
  useEffect(() => hideSplash(), []);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
      <View role="alert" className={COLUMN}>
        <EmptyState
          level={1}
          icon="alert-circle"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </View>
    </ScrollView>
  );
}
