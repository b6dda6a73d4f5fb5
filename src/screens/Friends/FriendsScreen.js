import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { COLORS } from "../../constants/colors";

const FriendsScreen = ({ title, onBack, children }) => (
  <Screen color={COLORS.teal}>
    <ScreenHeader title={title} onBack={onBack} />
    {children}
  </Screen>
);

export default FriendsScreen;
