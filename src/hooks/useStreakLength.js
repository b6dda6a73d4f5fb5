import { useSelector } from "react-redux";

import { useCurrentDate } from "./useCurrentDate";
import { getStreakLength } from "../store/streak";

export const useStreakLength = () =>
  getStreakLength(
    useSelector((state) => state.streak),
    useCurrentDate()
  );
