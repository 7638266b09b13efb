import { configure } from "@testing-library/react-native";

// A busy CI machine can take seconds to hash a PIN or render a screen.
configure({ asyncUtilTimeout: 15_000 });
