import { Keyboard, KeyboardAvoidingView, StyleSheet } from "react-native";

import { formatMessage } from "../../i18n";
import FriendsScreen from "../Friends/FriendsScreen";
import StateCard from "../Friends/StateCard";
import { navigateBack } from "../navigation";
import PlayerNameForm from "../PlayerNameForm";

/** The Lobby shows this in its place until a name is stored. */
const FriendsName = () => (
  <FriendsScreen title={formatMessage("friends.title")} onBack={navigateBack}>
    <KeyboardAvoidingView behavior="padding" style={styles.content}>
      <StateCard
        title={formatMessage("friends.name.title")}
        message={formatMessage("friends.name.message")}
        expression="happy"
      >
        <PlayerNameForm onSaved={Keyboard.dismiss} />
      </StateCard>
    </KeyboardAvoidingView>
  </FriendsScreen>
);

const styles = StyleSheet.create({ content: { flex: 1 } });

export default FriendsName;
