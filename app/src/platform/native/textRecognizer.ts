import TextRecognition from "@react-native-ml-kit/text-recognition";
import { Image } from "react-native";

import type { TextRecognizer } from "../textRecognizer";

export function createTextRecognizer(): TextRecognizer {
  return {
    async recognize(jpegUri) {
      // The iOS module passes an undecodable image to ML Kit as nil, which ends the process.
      await Image.getSize(jpegUri);
      return TextRecognition.recognize(jpegUri);
    },
  };
}
