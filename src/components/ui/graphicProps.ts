import type { ViewProps } from 'react-native';

/** Makes a drawing one labelled picture to screen readers, or hides it when it has no label. */
export function graphicProps(label: string | undefined): ViewProps {
  return label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
}
