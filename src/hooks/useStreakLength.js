import { useSelector } from "react-redux";

import { getStreakLength } from "../store/streak";

import { useCurrentDate } from "./useCurrentDate";

export const useStreakLength = () =>
  getStreakLength(
    useSelector((state) => state.streak),
    useCurrentDate()
  );
