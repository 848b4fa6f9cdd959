// A button that opens a menu of actions.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ScrollView, View } from 'react-native';
import { ARROW_STEPS } from '../../../helpers/keys/arrowSteps';
import { moveFocus } from '../../../helpers/keys/moveFocus';
import type { IconShape } from '../content/AppIcon';
import Button from '../controls/Button';
import type { ButtonVariant } from '../controls/buttonColours';
import type { UiAction } from '../controls/choices';
import IconButton from '../controls/IconButton';
import ListRow from '../lists/ListRow';
import Popover from './Popover';
import { useAfterDismissal } from './useAfterDismissal';
import { useAnchor } from './useAnchor';

export interface MenuItem extends UiAction {
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface MenuButtonProps {
  label: string;
  /** `false` entries are left out, so that items can be conditional. */
  items: readonly (MenuItem | false)[];
  icon?: IconShape;
  showLabel?: boolean;
  variant?: ButtonVariant;
  disabled?: boolean;
}

const ITEMS = '[role=menuitem]:not([aria-disabled])';

export default function MenuButton({
  items,
  icon = Ellipsis,
  showLabel,
  ...button
}: MenuButtonProps) {
  const { ref, anchor, open, close } = useAnchor();
  const { modalProps, dismissThen } = useAfterDismissal();
  const Trigger = showLabel ? Button : IconButton;

  const handleChoose = (item: MenuItem) =>
    dismissThen(() => {
      close();
      item.onPress();
    });
  return (
    <>
      <Trigger
        ref={ref}
        icon={icon}
        aria-haspopup="menu"
        aria-expanded={!!anchor}
        onPress={open}
        {...button}
      />
      {anchor && (
        <Popover
          label={button.label}
          anchor={anchor}
          width={260}
          // Nothing would hint at the items beyond its edge.
          maxHeight={Infinity}
          {...modalProps}
          onClose={close}
        >
          <ScrollView>
            <View
              role="menu"
              onKeyDownCapture={event => moveFocus(event, ITEMS, ARROW_STEPS)}
            >
              {items
                .filter(item => item !== false)
                .map((item, index) => (
                  <ListRow
                    key={index}
                    role="menuitem"
                    title={item.label}
                    detail={item.detail}
                    icon={item.icon}
                    tone={item.destructive ? 'trouble' : undefined}
                    disabled={item.disabled}
                    trailing={null}
                    onPress={() => handleChoose(item)}
                  />
                ))}
            </View>
          </ScrollView>
        </Popover>
      )}
    </>
  );
}
