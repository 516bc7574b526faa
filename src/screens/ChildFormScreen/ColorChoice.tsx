import React from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { ColorDot, Field } from '../../components';
import { CHILD_SHADES } from '../../constants/theme';
import type { ChildColor } from '../../types';
import { capitalised } from '../../utils/text';
import { useStyles } from './styles';

const SPECTRUM = Object.keys(CHILD_SHADES) as ChildColor[];

interface Props {
  value: ChildColor;
  onChange: (color: ChildColor) => void;
}

const ColorChoice: React.FC<Props> = ({ value, onChange }) => {
  const styles = useStyles();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {SPECTRUM.map(color => (
          <TouchableRipple
            key={color}
            borderless
            role="radio"
            aria-label={capitalised(color)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.swatch}
          >
            <View style={[styles.ring, color === value && styles.chosen]}>
              <ColorDot color={color} size={36} />
            </View>
          </TouchableRipple>
        ))}
      </View>
    </Field>
  );
};

export default ColorChoice;
