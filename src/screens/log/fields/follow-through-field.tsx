import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, Notice, Toggle } from '@/shared/ui';
import { wantsFollowThrough } from '../log-values';
import { useLogField } from '../session-context';

export function FollowThroughField(): ReactElement {
  const { value: outcome } = useLogField('outcome');
  const { value: followThrough, set: setFollowThrough } = useLogField('followThrough');
  const { value, problem, set, attach } = useLogField('nextStep');
  const on = wantsFollowThrough({ outcome, followThrough });
  return (
    <View className="pt-2">
      <View className="rounded-row border border-line bg-field">
        <Toggle label="Needs follow-through" on={on} onChange={setFollowThrough} />
        {on && (
          <Field
            ref={attach}
            label="Next step"
            placeholder={`Next step, such as “${outcome === 'sell' ? 'List it' : 'Drop off'}”`}
            returnKeyType="done"
            className="-m-px mt-0 rounded-t-[0px]"
            value={value}
            invalid={problem !== undefined}
            onChangeText={set}
          />
        )}
      </View>
      {on && <Notice message={problem} />}
    </View>
  );
}
