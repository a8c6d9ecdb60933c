import { useState } from 'react';
import { Linking } from 'react-native';

import { CardList } from '@/components/base/card';
import { ListRow } from '@/components/base/list-row';
import { Notice } from '@/components/base/notice';
import { Palette } from '@/constants/theme';
import type { CrisisRegion } from '@/content/crisis-lines';

export function CrisisLineList({ region }: { region: CrisisRegion }) {
  const [unreachableNumber, setUnreachableNumber] = useState<string | null>(null);
  const { lineName, callNumber, text, emergencyNumber } = region;

  function openNumber(scheme: 'tel' | 'sms', phoneNumber: string) {
    Linking.openURL(`${scheme}:${phoneNumber.replace(/\D/g, '')}`).catch(() =>
      setUnreachableNumber(phoneNumber),
    );
  }

  return (
    <>
      {unreachableNumber !== null && (
        <Notice
          icon="phone-off"
          message={`This device can't call or text. Please use another phone to reach ${unreachableNumber}.`}
        />
      )}
      <CardList>
        <ListRow
          icon="phone"
          iconColor={Palette.sun}
          label={`Call ${callNumber}`}
          description={lineName}
          onPress={() => openNumber('tel', callNumber)}
        />
        {text && (
          <ListRow
            icon="message-circle"
            iconColor={Palette.sun}
            label={text.keyword ? `Text ${text.keyword} to ${text.number}` : `Text ${text.number}`}
            description="If talking feels like too much"
            onPress={() => openNumber('sms', text.number)}
          />
        )}
        <ListRow
          icon="life-buoy"
          iconColor={Palette.sun}
          label={`Call ${emergencyNumber}`}
          description="If you are in danger right now"
          onPress={() => openNumber('tel', emergencyNumber)}
        />
      </CardList>
    </>
  );
}
