// A form's field for skills: the team's own to tick, and a box for new ones.
import { distinctSkills, isSameSkill, t } from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectTeamSkills } from '../../store/live/liveSelectors';
import { space } from '../../theme/tokens';
import { FieldFrame, useField, type FieldProps } from '../forms';
import { Pill, TextBox } from '../ui';

const skillsIn = (text: string) =>
  text
    .split(',')
    .map(skill => skill.trim())
    .filter(Boolean);

export default function SkillsField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output>
) {
  const { ref, value, onChange, invalid, frame } = useField(field);
  const teamSkills = useAppSelector(selectTeamSkills);
  const [added, setAdded] = useState<string[]>(value);
  // What is being typed is already in the value, so that Save cannot miss it.
  const [typed, setTyped] = useState('');
  const chosen: string[] = value.slice(
    0,
    value.length - skillsIn(typed).length
  );
  const offered = distinctSkills([...teamSkills, ...added, ...chosen]);

  function choose(skills: string[]) {
    setTyped('');
    setAdded(distinctSkills([...added, ...skills]));
    onChange(distinctSkills(skills));
  }
  const handleChangeText = (text: string) => {
    setTyped(text);
    onChange([...chosen, ...skillsIn(text)]);
  };

  function renderSkill(skill: string) {
    const others = chosen.filter(other => !isSameSkill(other, skill));
    const selected = others.length < chosen.length;
    return (
      <Pill
        key={skill}
        label={skill}
        icon={selected ? Check : undefined}
        selected={selected}
        onPress={() =>
          choose([...others, ...skillsIn(typed), ...(selected ? [] : [skill])])
        }
      />
    );
  }
  return (
    <FieldFrame
      {...frame}
      error={
        invalid
          ? (frame.error ?? t('Give each skill a shorter name'))
          : undefined
      }
    >
      {offered.length > 0 && (
        <View role="group" aria-label={field.label} style={styles.skills}>
          {offered.map(renderSkill)}
        </View>
      )}
      <TextBox
        ref={ref}
        label={t('Add a skill')}
        placeholder={t('Add a skill')}
        icon={Plus}
        autoComplete="off"
        blurOnSubmit={false}
        invalid={invalid}
        value={typed}
        onChangeText={handleChangeText}
        onSubmitEditing={() => choose(value)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  skills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
