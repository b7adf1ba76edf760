import {
  ActionIcon,
  Button,
  Checkbox,
  Input,
  InputWrapper,
  Menu,
  Modal,
  Radio,
  RadioIndicator,
  SegmentedControl,
  Text,
  Title,
  Toggle,
  type MantineThemeComponents,
} from '@mantine/core';
import classes from './componentOverrides.module.css';

const CHOICE_CLASS_NAMES = { body: classes.choiceBody, labelWrapper: classes.choiceLabelWrapper };

export const COMPONENT_OVERRIDES: MantineThemeComponents = {
  ActionIcon: ActionIcon.extend({
    defaultProps: { variant: 'text', size: 44 },
    classNames: { root: classes.actionIcon },
  }),
  Button: Button.extend({
    defaultProps: { variant: 'secondary' },
    classNames: { root: classes.button, label: classes.buttonLabel },
  }),
  Checkbox: Checkbox.extend({
    defaultProps: { size: 'md', radius: 'sm', iconColor: 'var(--color-background)' },
    classNames: { ...CHOICE_CLASS_NAMES, input: classes.choiceInput },
  }),
  Input: Input.extend({ classNames: { wrapper: classes.inputWrapper, input: classes.input } }),
  InputWrapper: InputWrapper.extend({
    defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: { label: classes.inputLabel, error: classes.inputNote, description: classes.inputNote },
  }),
  Menu: Menu.extend({
    defaultProps: { position: 'bottom-end', shadow: 'lg', withinPortal: false, withInitialFocusPlaceholder: false },
    classNames: { item: classes.menuItem },
  }),
  Modal: Modal.extend({ classNames: { title: classes.modalTitle } }),
  Radio: Radio.extend({
    defaultProps: { size: 'md', iconColor: 'var(--color-background)' },
    classNames: { ...CHOICE_CLASS_NAMES, radio: classes.choiceInput },
  }),
  RadioIndicator: RadioIndicator.extend({
    defaultProps: { iconColor: 'var(--color-background)' },
    classNames: { indicator: classes.choiceInput },
  }),
  SegmentedControl: SegmentedControl.extend({
    defaultProps: { withItemsBorders: false },
    classNames: { root: classes.segments, label: classes.segmentLabel, indicator: classes.segmentIndicator },
  }),
  Text: Text.extend({ classNames: { root: classes.text } }),
  Title: Title.extend({ classNames: { root: classes.title } }),
  Toggle: Toggle.extend({ classNames: { root: classes.toggle } }),
};
