import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";

import type { PdfViewProps } from "../fileViews";

/** The library's message on both platforms. */
const PASSWORD_MESSAGE = "Password required or incorrect password";
const FIT_WIDTH = 0;

export function PdfView({
  uri,
  password,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // The native view reads the password only when it loads the file.
      key={password}
      source={{ uri }}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      trustAllCerts={false}
      onError={({ message }) =>
        onError(message.includes(PASSWORD_MESSAGE) ? "password" : "damaged")
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: "transparent" },
});
