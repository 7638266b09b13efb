import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/common/theme/ThemeContext";
import type { Colors } from "@/common/theme/tokens";

import type { FirearmType } from "../domain/firearm";

// Drawn on a 64 by 44 grid. The first subpath is the outline; the others are cut out of it.
const PATHS: Record<FirearmType, string[]> = {
  pistol: [
    "M8 5.5h1.5V3.8h3v1.7H55V3.8h2.2v1.7H59a1 1 0 0 1 1 1V14h-1.5v3.5H41V23a3 3 0 0 1-3 3H27.5l-2 2-2.6 11.5h.6V42H8.2a1.2 1.2 0 0 1-1.2-1.5L12.5 21c.7-2.6-.8-4-3.5-4.2L5.5 16.5c-.8-1 .2-2.2 1.5-2.7V6.5a1 1 0 0 1 1-1z",
    "M30.2 17.8c-2 .3-3 1.8-3 3.4s1 2.8 2.6 2.8H37.5a1.5 1.5 0 0 0 1.5-1.5v-4.7h-6.4c-.8 1.7-.5 3.3.9 4.9-2.6-.8-3.6-2.5-3.3-4.9z",
    "M11 7.5h1v5h-1zM13.5 7.5h1v5h-1zM16 7.5h1v5h-1zM29 6.8h9v2.4h-9zM20 13.4h38v.7H20z",
  ],
  revolver: [
    "M21 7h35l2.5-3H61v9.5H52V17H39.5v2.5L37 22.5V25c0 3.3-2.7 5.5-6 5.5-3 0-5.4-1.5-6.2-4-3.3-.3-5.5 1.8-6.3 5.5L17 40.5c-.2 1-.8 1.5-1.8 1.5H5.5c-1.2 0-1.8-.7-1.7-1.8C4.5 31 7.5 24 12.5 20l.5-3.2c2.3-.7 3.6-2 4.4-4.3L13 8.5l.8-1.5 5.4 2.6z",
    "M26.6 23.8c-.3 2.9 1.7 4.9 4.4 4.9s4.3-1.6 4.3-3.7v-1.2h-4.6c-.5 1.3-.2 2.5.8 3.7-2-.5-2.9-1.8-2.7-3.7z",
    "M23.5 9H37v11.5H23.5zM24.5 10v9.5H36v-2H29v-1.3h7v-2.9h-7V12h7v-2zM40 13.2h10v.8H40z",
  ],
  long: [
    "M1 22.5l12-1 3.5.8 4-2.8H25v-1.7h-2.5l-3 .7v-4.3l3 .7H33l3.5-1H40v4.8h-3.5l-3.5-.9h-1.5v1.7H60.5V18h1.3v1.5H63v2H49l-1 2.5-14.5 1v3.2h-4.3V25H27c0 2-1.2 3-3 3-1.6 0-2.7-.8-3-2.2-1.5.3-2.5 1.4-3.2 3.2l-3.5-.8L2 32.5H1z",
    "M22.2 25.3c.2 1.1.8 1.6 1.8 1.6s1.8-.6 1.8-1.9zM26.8 17.8h3v1.7h-3z",
  ],
};

interface Props {
  type: FirearmType;
  width: number;
  color?: keyof Colors;
}

export function FirearmSilhouette({
  type,
  width,
  color = "primary",
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * 44) / 64}
      viewBox="0 0 64 44"
      aria-hidden
    >
      <Path d={PATHS[type].join("")} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
