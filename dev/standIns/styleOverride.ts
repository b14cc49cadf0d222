import type { ElementType, ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';

/** What `forwardRef` returns, as react-native-web's components do. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Appends the result of `computeStyle` to the style of every instance of `component`. */
export function addStyleOverride(
  component: ElementType,
  computeStyle: (props: TextProps) => TextStyle | null,
): void {
  const target = component as unknown as ForwardRefComponent;
  const { render } = target;
  target.render = (props, ref) =>
    render({ ...props, style: [props.style, computeStyle(props)] }, ref);
}
