// The full-screen pad on which a client signs, which completes the task.
import { useNavigation } from '@react-navigation/native';
import { signerNameSchema, STEPS, t, type Task } from '@vanward/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  FailureBanner,
  TextField,
  useZodForm,
} from '../../../components/forms';
import ButtonRow from '../../../components/layout/ButtonRow';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { AppText, Button, PillGroup } from '../../../components/ui';
import { PAPER } from '../../../device/common/signature';
import { useDevice } from '../../../device/DeviceProvider';
import type { Ink, SignaturePadHandle } from '../../../device/types';
import { useGuardedExit } from '../../../hooks/useGuardedExit';
import { useSideways, useWide } from '../../../hooks/useWide';
import { completeStop } from '../../../store/door/finishStop';
import { useAppDispatch } from '../../../store/hooks';
import { TapError } from '../../../store/outbox/TapError';
import { lightTheme } from '../../../theme/themes';
import { GUTTER, radius, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import InHandBanner from '../inHand/InHandBanner';
import { useTaskInHand } from '../inHand/useTaskInHand';
import SignedFor from './SignedFor';

interface SignatureFormProps {
  task: Task;
}

const schema = z.object({ signerName: signerNameSchema });

function hintFor(ink: Ink, named: boolean) {
  if (ink === 'dots') return t('A dot is not enough. Please sign.');
  return ink === 'signature' && !named
    ? t('Now add the client’s name')
    : t('Sign to confirm the work was done');
}

export default function SignatureForm({ task }: SignatureFormProps) {
  const { clientName } = task;
  const { SignaturePad } = useDevice();
  const { colours } = useTheme();
  const sideways = useSideways();
  const beside = useWide() || sideways;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useTaskInHand(task.id);
  const pad = useRef<SignaturePadHandle>(null);
  const [ink, setInk] = useState<Ink>('none');
  const hasStrokes = ink !== 'none';
  const [drawn, setDrawn] = useState({ height: 0, sideways });
  // The keyboard would otherwise squash the pad, and the signature with it.
  const minHeight =
    hasStrokes && drawn.sideways === sideways ? drawn.height : 0;
  // Also true when a browser's history leads to the pad of a stop that cannot be completed.
  const over = !STEPS.complete.from.includes(task.state);

  const { form, control, submit, busy, failure } = useZodForm(
    schema,
    { signerName: '' },
    async values => {
      const pngBase64 = await pad.current?.exportPng();
      if (!pngBase64)
        throw new TapError(
          t('The signature could not be read. Clear the pad and sign again.')
        );
      await dispatch(completeStop(task, { ...values, pngBase64 }));
    }
  );
  const signerName = useWatch({ control, name: 'signerName' });
  const named = signerName.trim() !== '';

  useGuardedExit((hasStrokes || named) && !over);
  useEffect(() => {
    if (over) navigation.goBack();
  }, [over, navigation]);

  const buttons = (
    <ButtonRow>
      <Button
        large
        variant="secondary"
        label={t('Clear', { context: 'signature' })}
        disabled={!hasStrokes}
        onPress={() => pad.current?.clear()}
      />
      <Button
        large
        label={t('Confirm')}
        disabled={ink !== 'signature' || !named}
        busy={busy}
        onPress={submit}
      />
    </ButtonRow>
  );
  // Never above the pad, which would move under the client's finger.
  const notices = (
    <>
      <InHandBanner taskId={task.id} />
      <FailureBanner pinned failure={failure} />
    </>
  );
  return (
    <ScreenFrame
      bare
      title={t('Signature')}
      subtitle={`${task.title} · ${task.address}`}
      onBack={() => navigation.goBack()}
      {...(beside
        ? { actions: buttons }
        : {
            footer: (
              <>
                {notices}
                {buttons}
              </>
            ),
          })}
    >
      <View style={[styles.content, beside && styles.beside]}>
        <View style={[styles.signer, beside && styles.narrow]}>
          <SignedFor task={task} />
          <TextField
            control={control}
            name="signerName"
            label={t('Client name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          {!!clientName && (
            <PillGroup
              label={t('Expected signer')}
              options={[
                { value: clientName, label: clientName, icon: UserRound },
              ]}
              value={signerName}
              onChange={name => form.setValue('signerName', name)}
            />
          )}
          {beside && notices}
        </View>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setDrawn({ height: layout.height, sideways })
          }
          style={[styles.pad, { minHeight, borderColor: colours.outline }]}
        >
          <SignaturePad
            ref={pad}
            accessibilityLabel={t('Signature pad')}
            onInkChange={setInk}
          />
          <View style={styles.line}>
            <AppText
              aria-live="polite"
              colour={lightTheme.colours.secondaryText}
              maxFontSizeMultiplier={TIGHT_GROWTH}
              centred
            >
              {hintFor(ink, named)}
            </AppText>
          </View>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    overflow: 'hidden',
    gap: space.m,
    padding: GUTTER,
    paddingVertical: space.l,
  },
  beside: { flexDirection: 'row' },
  signer: { gap: space.s },
  narrow: { width: '28%' },
  pad: {
    flex: 1,
    padding: space.xs,
    backgroundColor: PAPER,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  // The pad is white in both themes.
  line: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: '20%',
    paddingTop: space.s,
    borderTopWidth: 1,
    borderColor: lightTheme.colours.handle,
    pointerEvents: 'none',
  },
});
