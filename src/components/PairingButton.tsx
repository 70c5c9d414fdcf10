import { faVrCardboard } from '@fortawesome/free-solid-svg-icons/faVrCardboard';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StackNavigation } from '../navigation/routes';
import { IconButton } from './IconButton';

export function PairingButton(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <IconButton
      icon={faVrCardboard}
      label="Pair headset"
      background="floating"
      onPress={() => navigation.navigate('Pairing')}
    />
  );
}
