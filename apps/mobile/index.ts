import "./launch/start";
